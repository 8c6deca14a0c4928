import type { ReactElement, ReactNode } from 'react';

import { Card, DividedRows, SectionTitle } from '@/shared/ui';

interface ArticleSectionProps {
  title: string;
  children: ReactNode;
}

export function ArticleSection({ title, children }: ArticleSectionProps): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card className="px-4">
        <DividedRows>{children}</DividedRows>
      </Card>
    </>
  );
}
