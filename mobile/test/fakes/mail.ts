import type { Mail } from '../../src/device/mail';

export function createFakeMail(): jest.Mocked<Mail> {
  return {
    canCompose: jest.fn().mockResolvedValue(true),
    composeMessage: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
  };
}
