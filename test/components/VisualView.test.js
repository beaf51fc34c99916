import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import VisualView from '../../src/components/VisualView';
import {
  createPictureVisual,
  createRowVisual,
} from '../../src/content/visuals';

test('draws a silhouette by tinting the picture', () => {
  render(
    <VisualView
      visual={createPictureVisual('apple', { tint: '#111111' })}
      width={100}
      height={100}
    />,
  );

  expect(screen.UNSAFE_getByType(Image).props.tintColor).toBe('#111111');
});

test('fits a wide visual into the width of its box', () => {
  const visual = {
    ...createPictureVisual('apple', { size: 100 }),
    aspectRatio: 4,
  };

  render(<VisualView visual={visual} width={200} height={200} />);

  expect(screen.UNSAFE_getByType(Image).props.style).toContainEqual(
    expect.objectContaining({ width: 50, height: 50 }),
  );
});

test('is hidden from assistive technology', () => {
  render(
    <VisualView
      visual={createRowVisual([createPictureVisual('apple')])}
      width={100}
      height={100}
    />,
  );

  expect(screen.toJSON().props['aria-hidden']).toBe(true);
});
