import {Icon} from 'components/core/Icon';
import {IconControl} from 'components/core/IconControl';
import {PressableArea} from 'components/core/PressableArea';
import {TopBar} from 'components/core/TopBar';
import {useMapPalette} from 'components/map/mapPalette';
import {AppText} from 'components/text/AppText';
import {MAP_TITLE} from 'content/mapText';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {useFontScale} from 'theme/useFontScale';
import {createThemedStyles} from 'theme/useTheme';
import {MAP_LAYERS, type MapLayer} from 'utils/map/mapWeather';
import {capitalizeText} from 'utils/text';

/** On a narrower screen or with larger text, the four chips fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

interface LayerChipProps {
  layer: MapLayer;
  isChecked: boolean;
  onPress: () => void;
}

function LayerChip({layer, isChecked, onPress}: LayerChipProps): ReactNode {
  const styles = useStyles();
  const hasIcon = useWindowDimensions().width / useFontScale() >= MIN_WIDTH_FOR_ICONS;
  const color = isChecked ? 'onFill' : 'secondary';
  const label = capitalizeText(layer);
  return (
    <PressableArea
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.chipTarget}>
      <View style={[styles.chip, isChecked && styles.selectedChip]}>
        {hasIcon && <Icon name={isChecked ? 'checkmark' : 'add'} size={14} color={color} />}
        <AppText variant="detailStrong" color={color} maxScale={BAR_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

interface MapHeaderProps {
  layers: readonly MapLayer[];
  onChangeLayers: (layers: MapLayer[]) => void;
  onReturnToNow?: () => void;
}

export function MapHeader({layers, onChangeLayers, onReturnToNow}: MapHeaderProps): ReactNode {
  const styles = useStyles();
  const {land} = useMapPalette();

  function toggleLayer(toggledLayer: MapLayer): void {
    onChangeLayers(MAP_LAYERS.filter(layer => layers.includes(layer) !== (layer === toggledLayer)));
  }

  return (
    <>
      <LinearGradient
        colors={[land, `${land}F2`, `${land}00`]}
        locations={[0, 0.55, 1]}
        style={StyleSheet.absoluteFill}
      />
      <TopBar
        title={MAP_TITLE}
        actions={
          onReturnToNow && (
            <IconControl
              icon="locate-outline"
              label="Show where I am now"
              onPress={onReturnToNow}
            />
          )
        }
      />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {MAP_LAYERS.map(layer => (
          <LayerChip
            key={layer}
            layer={layer}
            isChecked={layers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  chips: {flexGrow: 1, justifyContent: 'center', gap: 5, paddingHorizontal: 8},
  chipTarget: {justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: 24,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  selectedChip: {backgroundColor: theme.isDark ? theme.secondaryText : theme.text},
}));
