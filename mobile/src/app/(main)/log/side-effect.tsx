export { SideEffectFormScreen as default } from '@/features/sideEffects/SideEffectFormScreen';
