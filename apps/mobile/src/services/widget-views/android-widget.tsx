import type { JSX } from 'react';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { WidgetFace } from '@/lib/widgets/snapshot';
import { palettes, type ColorName } from '@/theme/palettes';

type HexPalette = Record<ColorName, HexColor>;

/** The launcher picks one of the two, so the widget follows dark mode without the app. */
export function androidWidget(face: WidgetFace): WidgetRepresentation {
  return {
    light: <Face face={face} palette={palettes.light as HexPalette} />,
    dark: <Face face={face} palette={palettes.dark as HexPalette} />,
  };
}

function Face({
  face,
  palette,
}: {
  face: WidgetFace;
  palette: HexPalette;
}): JSX.Element {
  const { title, figure, lines, progress, url } = face;
  const rowsForText = figure ? 2 : 4;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[title, figure, ...lines].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: 20,
        backgroundColor: palette.canvas,
      }}
    >
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        style={{ fontSize: 12, fontWeight: '600', color: palette.muted }}
      />
      <FlexWidget style={{ flex: 1 }} />
      {figure ? (
        <TextWidget
          text={figure}
          maxLines={1}
          style={{ fontSize: 26, fontWeight: '700', color: palette.ink }}
        />
      ) : null}
      {lines.map((line) => (
        <TextWidget
          key={line}
          text={line}
          maxLines={Math.floor(rowsForText / lines.length)}
          truncate="END"
          style={{ fontSize: 13, color: palette.ink }}
        />
      ))}
      {progress ? (
        <Rail
          share={progress.share}
          color={palette[progress.color]}
          track={palette.divider}
        />
      ) : null}
    </FlexWidget>
  );
}

function Rail({
  share,
  color,
  track,
}: {
  share: number;
  color: HexColor;
  track: HexColor;
}): JSX.Element {
  const percent = Math.round(share * 100);
  const bar = { height: 6, borderRadius: 3 };

  return (
    <FlexWidget
      style={{
        ...bar,
        width: 'match_parent',
        marginTop: 6,
        flexDirection: 'row',
        backgroundColor: track,
      }}
    >
      <FlexWidget
        style={{ ...bar, width: 0, flex: percent, backgroundColor: color }}
      />
      <FlexWidget style={{ width: 0, flex: 100 - percent }} />
    </FlexWidget>
  );
}
