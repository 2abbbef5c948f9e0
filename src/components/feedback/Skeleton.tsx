import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/components/layout/use-theme';
import { radius } from '@/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  corner?: keyof typeof radius;
  style?: StyleProp<ViewStyle>;
}

/** One block in the shape of what is loading. */
export function Skeleton({ width = '100%', height = 16, corner = 'tag', style }: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.well;
  return <View style={[{ width, height, borderRadius: radius[corner], backgroundColor }, style]} />;
}
