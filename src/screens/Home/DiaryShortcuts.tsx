import { DiaryChips } from '@/features/keep-diary'
import { RepeatChip } from '@/features/repeat-dose'
import { Row } from '@/shared/ui'

export function DiaryShortcuts() {
  return (
    <Row wrap>
      <RepeatChip />
      <DiaryChips />
    </Row>
  )
}
