import { inHomeTab } from '@/utils/home-tab';

export function redirectSystemPath({ path }: { path: string }): string {
  return inHomeTab(path);
}
