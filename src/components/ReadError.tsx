import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Notice } from './Notice';

interface ReadErrorProps {
  title: string;
  queries: { refetch: () => Promise<unknown> }[];
}

/** Replaces a part of a screen if one of its `queries` failed. QueryView does so for the main content. */
export function ReadError({ title, queries }: ReadErrorProps): ReactNode {
  return (
    <Notice
      icon={CircleAlert}
      hue="warning"
      title={title}
      message="Nothing has been lost."
      action={{
        label: 'Try again',
        onPress: () => queries.forEach((query) => void query.refetch()),
      }}
    />
  );
}
