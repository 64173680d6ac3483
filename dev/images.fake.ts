import type { View } from 'react-native';

import type { ImageService } from '../src/types/services/images';

export interface FakeImages extends ImageService {
  sharedViews: View[];
  rejectsShare: boolean;
}

export function createFakeImages(): FakeImages {
  const fake: FakeImages = {
    sharedViews: [],
    rejectsShare: false,
    async shareView(view) {
      if (fake.rejectsShare) throw new Error('capture of the view was rejected');
      fake.sharedViews.push(view);
    },
  };
  return fake;
}
