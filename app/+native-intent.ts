import { inHomeTab } from '@/platform/home-tab';

export function redirectSystemPath({ path }: { path: string }): string {
  return inHomeTab(path);
}
