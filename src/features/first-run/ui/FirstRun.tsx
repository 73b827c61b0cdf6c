import { type ComponentRef, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { Button, Picture, Row, Screen, Stack, Text } from '@/shared/ui'
import { finishFirstRun } from '../model/first-run'
import { PageMarks } from './PageMarks'

const PAGES = [
  { name: 'check', picture: 'scan' },
  { name: 'remind', picture: 'reminder' },
  { name: 'reserve', picture: 'pharmacy' },
] as const

export function FirstRun() {
  const t = useT()
  const animated = !useReducedMotion()
  const { width } = useWindowDimensions()
  const pager = useRef<ComponentRef<typeof ScrollView>>(null)
  const [current, setCurrent] = useState(0)
  const isLast = current === PAGES.length - 1
  const handleNext = () => pager.current?.scrollTo({ x: (current + 1) * width, animated })

  return (
    <Screen headerless scroll={false} padded={false}>
      <Row justify='flex-end' style={styles.bar}>
        <Button variant='text' tone='grey' label={t('firstRun.skip')} onPress={finishFirstRun} />
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setCurrent(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {PAGES.map(({ name, picture }, index) => (
          <ScrollView
            key={name}
            aria-hidden={index !== current}
            tabIndex={index === current ? 0 : -1}
            style={{ width }}
            contentContainerStyle={styles.page}
          >
            <Picture name={picture} width={Math.min(330, width - 2 * spacing.lg)} />
            <Text role='heading' variant='display' centered>
              {t(`firstRun.${name}.title`)}
            </Text>
            <Text tone='secondary' centered>
              {t(`firstRun.${name}.text`)}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <SafeAreaView edges={['bottom']}>
        <Stack gap='lg' style={styles.bar}>
          <PageMarks current={current} total={PAGES.length} />
          <Button
            size='large'
            label={t(isLast ? 'firstRun.start' : 'firstRun.next')}
            onPress={isLast ? finishFirstRun : handleNext}
          />
        </Stack>
      </SafeAreaView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: { padding: spacing.gutter },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
})
