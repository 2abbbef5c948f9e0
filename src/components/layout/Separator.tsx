import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from './use-theme';

export function Separator(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.separator },
}));
