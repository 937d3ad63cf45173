import { Image } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BASE_COLORS } from '../../../theme/palette';
import { fontFamily } from '../../../theme/tokens';
import type { Size } from '../frames';
import { estimateLabelSize, getImageFrame, LABEL_LINE_HEIGHT_EM, MAX_LABEL_WIDTH } from '../items';
import { DOCUMENT_SIZE, type SketchDoc, type SketchLabel } from '../sketchDoc';
import { PAPER_COLOUR } from '../tools';
import { ItemBox, type Viewport } from './ItemBox';
import { FinishedStrokesLayer } from './StrokeLayers';

/** Text widths round differently at each scale. Without this, a label at the edge could wrap. */
const WRAP_TOLERANCE = 8;

interface SketchPictureProps {
  ref?: Ref<View>;
  doc: SketchDoc;
  viewport: Viewport;
  getPhotoUri: (attachmentId: string) => string;
  /** Drawn between the strokes and the labels. */
  gestureLayer?: ReactElement;
  onPhotoDisplay?: (attachmentId: string) => void;
  onPhotoError?: () => void;
  /** Reports a label's size in document space. */
  onLabelLayout?: (id: string, size: Size) => void;
}

/** Draws a SketchDoc. The canvas and the saved image both use it, so they agree. */
export function SketchPicture({
  ref,
  doc,
  viewport,
  getPhotoUri,
  gestureLayer,
  onPhotoDisplay,
  onPhotoError,
  onLabelLayout,
}: SketchPictureProps): ReactElement {
  const { scale } = viewport;
  const paperSize = { width: DOCUMENT_SIZE.width * scale, height: DOCUMENT_SIZE.height * scale };

  function renderLabel(label: SketchLabel): ReactElement {
    const { id, text, x, y, colour } = label;
    const fontSize = label.fontSize * scale;
    const wrapWidth = Math.min(MAX_LABEL_WIDTH, DOCUMENT_SIZE.width - x + WRAP_TOLERANCE) * scale;
    return (
      <ItemBox
        key={id}
        item={{ id, frame: { x, y, ...estimateLabelSize(label) } }}
        viewport={viewport}
      >
        <View style={[styles.labelColumn, { width: wrapWidth, height: paperSize.height }]}>
          <Text
            allowFontScaling={false}
            style={[
              styles.label,
              { color: colour, fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT_EM },
            ]}
            onLayout={({ nativeEvent: { layout } }) =>
              onLabelLayout?.(id, { width: layout.width / scale, height: layout.height / scale })
            }
          >
            {text}
          </Text>
        </View>
      </ItemBox>
    );
  }

  return (
    <View ref={ref} aria-hidden collapsable={false} style={[styles.paper, paperSize]}>
      {doc.images.map((image) => (
        <ItemBox
          key={image.attachmentId}
          item={{ id: image.attachmentId, frame: getImageFrame(image) }}
          viewport={viewport}
        >
          <Image
            source={{ uri: getPhotoUri(image.attachmentId) }}
            contentFit="fill"
            cachePolicy="memory"
            // Downscaling would decode the photo again at each step of a pinch.
            allowDownscaling={false}
            style={styles.photo}
            onDisplay={() => onPhotoDisplay?.(image.attachmentId)}
            onError={() => onPhotoError?.()}
          />
        </ItemBox>
      ))}
      <FinishedStrokesLayer strokes={doc.strokes} />
      {gestureLayer}
      {doc.labels.map(renderLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', backgroundColor: PAPER_COLOUR, pointerEvents: 'none' },
  photo: { flex: 1, backgroundColor: BASE_COLORS.light.fill },
  labelColumn: { position: 'absolute', alignItems: 'flex-start' },
  label: { maxWidth: '100%', fontFamily: fontFamily.semiBold },
});
