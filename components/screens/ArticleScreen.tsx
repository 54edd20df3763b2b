import {EmptyState} from 'components/content/EmptyState';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {ArticlePage} from 'components/learn/ArticlePage';
import {isArticleId} from 'content/articles/catalog';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';

/** `articleId` can come from a link, so it is validated despite its type. */
export function ArticleScreen({route, navigation}: RootScreenProps<'Article'>): ReactNode {
  const {articleId} = route.params;
  return (
    <ScreenFrame>
      <TopBar />
      {isArticleId(articleId) ? (
        <ArticlePage
          key={articleId}
          articleId={articleId}
          onStartBreathing={() => navigation.navigate('BreathingSession')}
        />
      ) : (
        <ScrollPage>
          <EmptyState
            icon="book-outline"
            title="We couldn’t find that answer"
            text="The link may be incomplete. Every answer is in the Learn tab."
            action={{
              label: 'See all answers',
              onPress: () => navigation.popTo('Tabs', {screen: 'Learn'}),
            }}
          />
        </ScrollPage>
      )}
    </ScreenFrame>
  );
}
