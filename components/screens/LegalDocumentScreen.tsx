import {EmptyState} from 'components/content/EmptyState';
import {SectionCard} from 'components/content/SectionCard';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {AppText} from 'components/text/AppText';
import {LEGAL_DOCUMENTS} from 'content/legalDocuments';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {RootScreenProps} from 'routes';

export function LegalDocumentScreen({
  navigation,
  route,
}: RootScreenProps<'LegalDocument'>): ReactNode {
  const {documentId} = route.params;
  // A link can hold any id.
  if (!Object.keys(LEGAL_DOCUMENTS).includes(documentId)) {
    return (
      <ScreenFrame>
        <TopBar />
        <EmptyState
          icon="document-text-outline"
          title="We couldn’t find that page"
          text="The terms, privacy notice and data credits are all under About."
          action={{label: 'About Lullwing', onPress: () => navigation.replace('AppInfo')}}
        />
      </ScreenFrame>
    );
  }
  const {title, summary, sections} = LEGAL_DOCUMENTS[documentId];
  return (
    <ScreenFrame>
      <TopBar title={title} />
      <ScrollPage>
        <AppText variant="title" style={styles.summary}>
          {summary}
        </AppText>
        {sections.map(({heading, paragraphs}) => (
          <SectionCard key={heading} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} color="secondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </SectionCard>
        ))}
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: 4, paddingBottom: 8},
  section: {gap: 8},
});
