import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { mapPreferencesChanged, selectMapPreferences, STATION_STYLES } from '../../../store/map/mapPreferencesSlice'
import { AppText, Sheet, SwitchRow, Touchable, useStyles } from '../../../ui'
import { StationMarker } from './StationMarker'

const PREVIEW_WIND = { windKn: 18, gustKn: 24, dirDeg: 250 }

export function MapStyleSheet({ isVisible, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const preferences = useSelector(selectMapPreferences)
  return (
    <Sheet isFlush isVisible={isVisible} onClose={onClose} title={t('explore.style.title')}>
      <View style={styles.section}>
        <AppText variant="bodyStrong">{t('explore.style.stations')}</AppText>
        <View role="radiogroup" aria-label={t('explore.style.stations')} style={styles.options}>
          {STATION_STYLES.map((stationStyle) => {
            const isSelected = stationStyle === preferences.stationStyle
            const label = t(`explore.style.stationStyles.${stationStyle}`)
            return (
              <Touchable
                key={stationStyle}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => dispatch(mapPreferencesChanged({ stationStyle }))}
                style={styles.option}
              >
                <View style={[styles.preview, isSelected && styles.selectedPreview]}>
                  <StationMarker wind={PREVIEW_WIND} stationStyle={stationStyle} />
                </View>
                <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'} style={styles.label}>
                  {label}
                </AppText>
              </Touchable>
            )
          })}
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('explore.style.stationsHint')}
        </AppText>
      </View>
      <SwitchRow
        icon="white-balance-sunny"
        title={t('explore.style.lightBackground')}
        subtitle={t('explore.style.lightBackgroundHint')}
        isOn={preferences.hasLightBackground}
        onChange={(hasLightBackground) => dispatch(mapPreferencesChanged({ hasLightBackground }))}
      />
    </Sheet>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  preview: {
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2.5,
    borderColor: colors.mapWater,
    backgroundColor: colors.mapWater,
  },
  selectedPreview: { borderColor: colors.primary },
  label: { textAlign: 'center' },
})
