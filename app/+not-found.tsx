export { ToHome as default } from '@/components/shell/ToHome';
