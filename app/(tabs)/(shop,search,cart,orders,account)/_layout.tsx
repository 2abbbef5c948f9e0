// Each tab gets its own copy of this stack. It starts on the screen named after the tab.
export { ScreenStack as default } from '@/components/ScreenStack';
