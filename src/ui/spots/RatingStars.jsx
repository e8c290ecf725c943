import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, Touchable } from '..'

const RATINGS = [1, 2, 3, 4, 5]

export function RatingStars({ rating }) {
  const { t } = useTranslation()
  return (
    <View accessible role="img" aria-label={t('reviews.stars', { count: rating })} style={styles.stars}>
      {RATINGS.map((value) => (
        <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={15} color="warning" />
      ))}
    </View>
  )
}

export function RatingInput({ rating, onChange }) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t('reviews.yourRating')} style={styles.stars}>
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('reviews.stars', { count: value })}
          onPress={() => onChange(value)}
          style={styles.target}
        >
          <Icon name={value <= rating ? 'star' : 'star-outline'} size={42} color="warning" />
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  target: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
})
