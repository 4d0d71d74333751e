import { WorldOutline } from './world-outline';

const outline = new WorldOutline();

it('has no edge that crosses the whole map at ±180°', () => {
  const crossingShapes = outline.shapes.filter(({ points }) =>
    points.some((point, index) => index > 0 && Math.abs(point.lng - points[index - 1]!.lng) > 180),
  );

  expect(crossingShapes).toHaveLength(0);
});

it('finds Iceland in a view of Reykjavík, and leaves out distant shapes', () => {
  const shapes = outline.findVisibleShapes({ lat: 64.15, lng: -21.94, zoom: 7 }, { width: 260, height: 140 });

  expect(shapes.filter(({ bounds }) => bounds.north < 70)).toHaveLength(1);
  expect(shapes.length).toBeLessThan(5);
});
