import {CloudDrawing} from 'components/content/CloudDrawing';
import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import type {IconName} from 'components/core/Icon';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {AppText} from 'components/text/AppText';
import {LEGAL_DOCUMENTS, type LegalDocumentId} from 'content/legalDocuments';
import Constants from 'expo-constants';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RootScreenProps} from 'routes';

const DOCUMENT_ROWS: {documentId: LegalDocumentId; icon: IconName; subtitle: string}[] = [
  {documentId: 'terms', icon: 'document-text', subtitle: 'What Lullwing is, and isn’t'},
  {documentId: 'privacy', icon: 'hand-left', subtitle: 'What’s stored, and where'},
  {documentId: 'credits', icon: 'earth', subtitle: 'Weather, airports and maps'},
];

export function AppInfoScreen({navigation}: RootScreenProps<'AppInfo'>): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <ScreenFrame>
      <TopBar title="About" />
      <ScrollPage>
        <View style={styles.identity}>
          <CloudDrawing />
          <AppText variant="display">Lullwing</AppText>
          {version !== undefined && (
            <AppText variant="detailStrong" color="secondary" selectable>
              {`Version ${version}`}
            </AppText>
          )}
          <AppText color="secondary" align="center" style={styles.description}>
            Turbulence forecasts in plain words, from the same kind of weather models that airlines
            use for planning.
          </AppText>
        </View>
        <RowCard>
          {DOCUMENT_ROWS.map(({documentId, icon, subtitle}) => (
            <ListRow
              key={documentId}
              title={LEGAL_DOCUMENTS[documentId].title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              onPress={() => navigation.navigate('LegalDocument', {documentId})}
            />
          ))}
        </RowCard>
        <DisclaimerFooter />
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 12},
  description: {marginTop: 8},
});
