import { View } from 'react-native';

import { lazyComponent } from '@/components/ui/on-first-use';

const Space = ({ width, height }: { width: number; height: number }) => <View style={{ width, height }} />;

export const ChartView = lazyComponent(() => import('./chart-view'), Space);
export const PictureView = lazyComponent(() => import('./picture-view'), Space);
