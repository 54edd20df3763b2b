import {SectionHeading} from 'components/content/SectionHeading';
import {ArticleCard} from 'components/learn/ArticleCard';
import {AppText} from 'components/text/AppText';
import type {ArticleId} from 'content/articleIds';
import {ARTICLE_TOPICS} from 'content/articles/catalog';
import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';
import {useIsLargeText} from 'theme/useFontScale';
import {splitIntoRows} from 'utils/gridRows';

const INITIAL_TOPIC_COUNT = 2;

/** Every article as an illustrated card, grouped by topic. */
export function ArticleGrid({onOpen}: {onOpen: (articleId: ArticleId) => void}): ReactNode {
  const columnCount = useIsLargeText() ? 1 : 2;
  return (
    <FlatList
      data={ARTICLE_TOPICS}
      keyExtractor={topic => topic.title}
      initialNumToRender={INITIAL_TOPIC_COUNT}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText color="secondary" style={styles.introduction}>
          Plain answers, here even in airplane mode.
        </AppText>
      }
      renderItem={({item: topic}) => (
        <View style={styles.topic}>
          <SectionHeading title={topic.title} />
          {splitIntoRows(topic.articleIds, columnCount).map(rowIds => (
            <View key={rowIds.join()} style={styles.row}>
              {rowIds.map(articleId => (
                <ArticleCard
                  key={articleId}
                  articleId={articleId}
                  isFeatured={rowIds.length < columnCount}
                  onPress={() => onOpen(articleId)}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING},
  introduction: {paddingHorizontal: 4},
  topic: {gap: CARD_GAP, paddingTop: CARD_GAP},
  row: {flexDirection: 'row', gap: CARD_GAP},
});
