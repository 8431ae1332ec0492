import { View } from 'react-native'
import { useTheme } from '#app/styles/theme.js'
import { Column } from './stack.jsx'

export function Skeleton ({ width = '100%', height = 16 }) {
  const { colors } = useTheme()
  return <View style={{ width, height, backgroundColor: colors.divider }} />
}

/** Stands in for a list that is loading. */
export function SkeletonRows ({ rowCount = 3 }) {
  return (
    <Column accessible role='progressbar' aria-label='Loading' gap='xl'>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index}>
          <Skeleton width='60%' />
          <Skeleton height={24} />
          <Skeleton width='35%' height={12} />
        </Column>
      ))}
    </Column>
  )
}
