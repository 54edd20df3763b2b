import {ScreenFrame} from 'components/core/ScreenFrame';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {ArticleGrid} from 'components/learn/ArticleGrid';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';

export function LearnScreen(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ScreenFrame>
      <TabTitleBar title="Learn" />
      <ArticleGrid onOpen={articleId => navigation.navigate('Article', {articleId})} />
    </ScreenFrame>
  );
}
