import { Text } from './Text';

export const SectionTitle = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} variant="label" className="px-1 text-subtle">
    {children}
  </Text>
);
