import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import {
  getGridTileSize,
  selectGridTiles,
  type Size,
  type StageLayout,
  type Tile,
  TILE_GAP_PX,
} from '../../rules/call-layout.rules';
import { AudioRoster } from './audio-roster';
import { FloatingSelfView } from './floating-self-view';
import { ParticipantTile } from './participant-tile';

const STRIP_TILE_SIZE: Size = { width: 144, height: 108 };

interface LayoutProps {
  tiles: Tile[];
  area: Size;
}

function renderTiles(tiles: Tile[], size: Size): ReactElement[] {
  return tiles.map((tile) => <ParticipantTile key={tile.participantId} tile={tile} size={size} />);
}

function GridLayout({ tiles, area }: LayoutProps): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap content-center justify-center" style={{ gap: TILE_GAP_PX }}>
      {renderTiles(tiles, getGridTileSize(tiles.length, area))}
    </View>
  );
}

/** The shared screen, with the others in a strip below it, or beside it in landscape. */
function PresentationLayout({ tiles, area, presenter }: LayoutProps & { presenter: Tile }): ReactElement {
  const isLandscape = area.width > area.height;
  const screenSize = isLandscape
    ? { ...area, width: area.width - STRIP_TILE_SIZE.width - TILE_GAP_PX }
    : { ...area, height: area.height - STRIP_TILE_SIZE.height - TILE_GAP_PX };
  return (
    <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'} style={{ gap: TILE_GAP_PX }}>
      <ParticipantTile tile={presenter} size={screenSize} />
      <ScrollView horizontal={!isLandscape} contentContainerStyle={{ gap: TILE_GAP_PX }}>
        {renderTiles(
          tiles.filter((tile) => tile !== presenter),
          STRIP_TILE_SIZE,
        )}
      </ScrollView>
    </View>
  );
}

function PairLayout({
  tiles,
  area,
  portrait,
}: LayoutProps & { portrait: ReactElement | null }): ReactElement {
  const ownTile = tiles.find((tile) => tile.isOwn);
  return (
    <>
      {portrait ??
        renderTiles(
          tiles.filter((tile) => !tile.isOwn),
          area,
        )}
      {ownTile !== undefined && ownTile.videoSource !== 'none' && (
        <FloatingSelfView tile={ownTile} area={area} />
      )}
    </>
  );
}

interface CallStageProps {
  layout: StageLayout;
  tiles: Tile[];
  maxTileCount: number;
  /** Replaces the peer's tile while they send no video. */
  portrait: ReactElement | null;
}

/** The participants, in the space between the header and the controls. */
export function CallStage({ layout, tiles, maxTileCount, portrait }: CallStageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [area, setArea] = useState<Size>({ width, height });
  const gridTiles = selectGridTiles(tiles, maxTileCount);

  return (
    <View
      className="mx-2 flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) =>
        setArea({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
      }
    >
      {layout.type === 'pair' && <PairLayout tiles={tiles} area={area} portrait={portrait} />}
      {layout.type === 'grid' && <GridLayout tiles={gridTiles} area={area} />}
      {layout.type === 'presentation' && (
        <PresentationLayout tiles={gridTiles} area={area} presenter={layout.presenter} />
      )}
      {layout.type === 'roster' && <AudioRoster tiles={tiles} />}
    </View>
  );
}
