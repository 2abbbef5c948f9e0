// A phone's links arrive later, through app/+native-intent.ts.
export const openingPath: string | undefined = undefined;
