export { MainLayout as default } from '@/features/shell/MainLayout';

/** Puts Today under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
