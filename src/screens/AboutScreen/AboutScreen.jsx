import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../services/ServicesContext'
import { AppText, Card, Icon, ListRow, Screen, WindLines } from '../../ui'
import { LegalLinks } from '../../ui/accounts/LegalLinks'
import { useOpenUrl } from '../../ui/useOpenUrl'

// A credit keeps the wording that its licence asks for, so it is not translated.
const CREDITS = [
  { use: 'map', text: '© OpenStreetMap contributors (ODbL)', url: 'https://www.openstreetmap.org/copyright' },
  { use: 'placeNames', text: 'GeoNames (CC BY 4.0)', url: 'https://www.geonames.org' },
  { use: 'coastlines', text: 'GSHHG, Wessel and Smith (LGPL-3.0)', routeName: 'CoastlineLicense' },
  { use: 'worldMap', text: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
  {
    use: 'tides',
    text: 'Neaps tide database; TICON-4, Hart-Davis, Dettmering and Seitz (CC BY 4.0)',
    url: 'https://github.com/openwatersio/tide-database',
  },
  { use: 'fonts', text: 'Inter, Barlow (OFL-1.1)', url: 'https://openfontlicense.org' },
  { use: 'icons', text: 'Material Design Icons (Apache-2.0)', url: 'https://pictogrammers.com/library/mdi/' },
]

export function AboutScreen({ navigation }) {
  const { t } = useTranslation()
  const { config } = useServices()
  const openUrl = useOpenUrl()
  return (
    <Screen title={t('about.title')}>
      <Card isFlush>
        <WindLines height={140} />
        <View style={styles.brand}>
          <AppText variant="display">Gustline</AppText>
          <AppText color="textSecondary" selectable>
            {t('about.version', { version: config.appVersion })}
          </AppText>
        </View>
      </Card>
      <Card isFlush title={t('about.credits')}>
        {CREDITS.map(({ use, text, url, routeName }) => (
          <ListRow
            key={use}
            role={url ? 'link' : 'button'}
            title={t(`about.uses.${use}`)}
            subtitle={text}
            trailing={<Icon name={url ? 'open-in-new' : 'chevron-right'} size={18} color="textSecondary" />}
            onPress={() => (url ? openUrl(url) : navigation.navigate(routeName))}
          />
        ))}
        <ListRow title={t('about.uses.weather')} subtitle={t('about.weatherCredit')} />
      </Card>
      <LegalLinks />
    </Screen>
  )
}

const styles = StyleSheet.create({ brand: { padding: 16, paddingTop: 4 } })
