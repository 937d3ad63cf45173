import type { DeviceServices } from '../../device/DeviceServices';
import type { BackgroundTimeout } from './BackgroundTimeout';

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/**
 * Android reports a picker, a share sheet or a permission prompt as `background`. The returned
 * services extend the lock's timeout while a method that is listed here shows its dialog.
 */
export function exemptSystemDialogs(
  services: DeviceServices,
  timeout: BackgroundTimeout,
): DeviceServices {
  function exemptMethods<Name extends string, Service extends Record<Name, AsyncMethod>>(
    service: Service,
    names: Name[],
  ): Service {
    const methods = names.map((name): [Name, AsyncMethod] => [
      name,
      (...parameters) => timeout.runSystemDialog(() => service[name](...parameters)),
    ]);
    return { ...service, ...Object.fromEntries(methods) };
  }

  return {
    ...services,
    fileSharing: exemptMethods(services.fileSharing, [
      'shareFile',
      'shareTextFile',
      'openInSystemViewer',
    ]),
    mail: exemptMethods(services.mail, ['composeMessage', 'shareText']),
    microphone: exemptMethods(services.microphone, ['requestPermission']),
    notifications: exemptMethods(services.notifications, ['requestPermission']),
    pickers: exemptMethods(services.pickers, [
      'takePhoto',
      'pickPhotos',
      'pickFiles',
      'pickSingleFile',
    ]),
    printing: exemptMethods(services.printing, ['printPdf']),
  };
}
