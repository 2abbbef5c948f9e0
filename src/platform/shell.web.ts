import type { Theme } from '@/theme';

export function applyShellTheme({ scheme, colors }: Theme): void {
  document.documentElement.dataset.theme = scheme;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}

export function applyShellLanguage(language: string, direction: 'ltr' | 'rtl'): void {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
}

export function applyShellTitle(title: string): void {
  document.title = title;
}
