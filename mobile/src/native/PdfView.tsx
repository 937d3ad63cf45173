import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../device/pdfView';

/** The library has no error codes. Both platforms use this text. */
const PASSWORD_ERROR_MESSAGE = 'Password required';

export function PdfView({
  uri,
  password,
  onPositionChange,
  onFailure,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      style={styles.view}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onPositionChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPositionChange({ pageNumber, pageCount })}
      onError={({ message }) =>
        onFailure(message.includes(PASSWORD_ERROR_MESSAGE) ? 'passwordRequired' : 'damaged')
      }
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
