export { WidgetScreen as default } from '@/components/widget/WidgetScreen';
