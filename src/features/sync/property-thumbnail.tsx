import type { Point } from '@domaplan/records';
import type { ReactElement } from 'react';
import { Circle, G, Polygon } from 'react-native-svg';

import { boundsOf } from '@/domain/geometry';
import { groundFloor, type HomeView } from '@/domain/records/home-view';
import { useColors } from '@/lib/theme/use-theme';

/** More of each could not be told apart at this size. */
const SHAPES_DRAWN = 24;

type PropertyThumbnailProps = { view: HomeView; x: number; y: number; width: number; height: number };

const pointList = (points: readonly Point[]): string => points.map(({ x, y }) => `${x},${y}`).join(' ');

/** The garden and the ground floor, fitted into a box of an enclosing `Svg`. */
export function PropertyThumbnail({ view, x, y, width, height }: PropertyThumbnailProps): ReactElement | null {
  const colors = useColors();
  const { property, floors, rooms, zones, features } = view;
  if (!property) return null;
  const { minX, minY, maxX, maxY } = boundsOf([...property.landOutline, ...property.houseOutline]);
  if (!(maxX > minX && maxY > minY)) return null;

  const scale = Math.min(width / (maxX - minX), height / (maxY - minY));
  const left = x + (width - (minX + maxX) * scale) / 2;
  const top = y + (height - (minY + maxY) * scale) / 2;
  const groundId = groundFloor(floors)?.id;
  const groundRooms = rooms.filter(({ floorId }) => floorId === groundId);
  const trees = features.filter(({ kind }) => kind === 'tree');
  const house = pointList(property.houseOutline);
  return (
    <G transform={`translate(${left} ${top}) scale(${scale})`} strokeLinejoin="round">
      <Polygon
        points={pointList(property.landOutline)}
        fill={colors.land}
        stroke={colors.tree}
        strokeWidth={1 / scale}
      />
      {zones.slice(0, SHAPES_DRAWN).map(({ id, type, polygon }) => (
        <Polygon key={id} points={pointList(polygon)} fill={colors[type === 'other' ? 'drive' : type]} />
      ))}
      {trees.slice(0, SHAPES_DRAWN).map(({ id, points: [trunk], radius }) => (
        <Circle key={id} cx={trunk?.x} cy={trunk?.y} r={radius ?? 1} fill={colors.tree} />
      ))}
      <Polygon points={house} fill={colors.room} />
      {groundRooms.slice(0, SHAPES_DRAWN).map(({ id, polygon }) => (
        <Polygon key={id} points={pointList(polygon)} fill="none" stroke={colors.innerWall} strokeWidth={0.5 / scale} />
      ))}
      <Polygon points={house} fill="none" stroke={colors.outerWall} strokeWidth={1.25 / scale} />
    </G>
  );
}
