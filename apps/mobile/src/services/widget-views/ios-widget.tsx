import { ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetFace } from '@/lib/widgets/snapshot';
import type { Palette } from '@/theme/palettes';

/** Both are missing while iOS draws its placeholder. */
interface IosWidgetProps {
  face?: WidgetFace;
  palettes?: Record<'light' | 'dark', Palette>;
}

/**
 * Babel turns this function into text, which the widget extension runs.
 * There it can reach only its arguments and the exports of @expo/ui.
 */
export function IosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const { face, palettes } = props;
  if (!face || !palettes)
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const palette =
    palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        privacySensitive(),
        containerBackground(palette.canvas, 'widget'),
        widgetURL(face.url),
      ]}
    >
      <Text
        modifiers={[
          font({ textStyle: 'caption', weight: 'semibold' }),
          foregroundStyle(palette.muted),
          lineLimit(1),
        ]}
      >
        {face.title}
      </Text>
      <Spacer minLength={0} />
      {face.figure ? (
        <Text
          modifiers={[
            font({ textStyle: 'title', weight: 'bold' }),
            foregroundStyle(palette.ink),
            lineLimit(1),
            minimumScaleFactor(0.6),
          ]}
        >
          {face.figure}
        </Text>
      ) : null}
      {face.lines.map((line) => (
        <Text
          key={line}
          modifiers={[
            font({ textStyle: 'footnote' }),
            foregroundStyle(palette.ink),
          ]}
        >
          {line}
        </Text>
      ))}
      {face.progress ? (
        <ProgressView
          value={face.progress.share}
          modifiers={[tint(palette[face.progress.color])]}
        />
      ) : null}
    </VStack>
  );
}
