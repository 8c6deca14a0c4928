import { Children, type ReactElement, type ReactNode } from 'react';

import { Card, Divider, SectionTitle } from '@/shared/ui';

interface ArticleSectionProps {
  title: string;
  children: ReactNode;
}

export function ArticleSection({ title, children }: ArticleSectionProps): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card className="px-4">
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
