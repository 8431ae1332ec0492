import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import licences from '#app/settings/licences.json'

export function LicencesPage () {
  const [openComponent, setOpenComponent] = useState(null)

  return (
    <Page title='Open-source licences' isScrollable={false}>
      <FlashList
        data={licences.components}
        keyExtractor={component => component.name}
        renderItem={({ item }) => <ListRow hasChevron title={item.name} subtitle={item.licence} onPress={() => setOpenComponent(item)} />}
      />
      {openComponent && (
        <Sheet title={openComponent.name} onClose={() => setOpenComponent(null)}>
          <Text selectable variant='caption'>{licences.texts[openComponent.textIndex]}</Text>
        </Sheet>
      )}
    </Page>
  )
}
