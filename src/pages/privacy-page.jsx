import AudioLines from 'lucide-react-native/icons/audio-lines'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import IdCard from 'lucide-react-native/icons/id-card'
import KeyRound from 'lucide-react-native/icons/key-round'
import Mail from 'lucide-react-native/icons/mail'
import Radio from 'lucide-react-native/icons/radio'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Undo from 'lucide-react-native/icons/undo-2'
import Upload from 'lucide-react-native/icons/upload'
import { useNavigate } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { paths } from '#app/paths.js'

export function PrivacyPage () {
  const navigate = useNavigate()

  return (
    <Page title='Privacy'>
      <Column>
        <Text role='heading' variant='heading'>Your sets stay yours</Text>
        <Text tone='muted'>Saving a set never publishes it. Boothtape has no ads and no tracking.</Text>
      </Column>
      <Section title='On this phone'>
        <ListRow icon={CircleDot} title='Recordings and edits' subtitle="With their video, marks and tracklists. Your phone's own backup may include them." />
        <ListRow icon={KeyRound} title='Connections' subtitle="Their keys stay in the phone's secure store. Our server uses one only to carry out your request." />
      </Section>
      <Section title='Linked to you'>
        <ListRow icon={Mail} title='Your e-mail address' subtitle='To send your sign-in code' />
        <ListRow icon={IdCard} title='Account and purchase' subtitle='An account number, the day your trial began and a purchase number. We never see your card.' />
        <ListRow icon={AudioLines} title='My tracks' subtitle='The name, length and audio fingerprint of each track you add for Track ID, and when you added it' />
        <ListRow icon={Upload} title='Uploads' subtitle='The service, size and address of each upload, so that it can resume and never goes up twice' />
      </Section>
      <Section title='Sent when you ask'>
        <ListRow icon={AudioLines} title='Track ID' subtitle='The sound of a set, or of a track you add, goes to our server to be fingerprinted. The sound is not kept.' />
        <ListRow icon={Upload} title='Publishing' subtitle='The file and its details pass through our server to the service you chose. We keep neither.' />
        <ListRow icon={Radio} title='Live streams' subtitle='Sound and picture go straight to your video platform. Our server only looks up your events and stream key.' />
      </Section>
      <Section title='Kept after deletion'>
        <ListRow icon={CalendarClock} title='The day your trial began' subtitle='Stored with a keyed hash of your address, never the address itself, so that signing up again does not restart the trial.' />
        <ListRow icon={Undo} title='A refunded purchase' subtitle='Only its number and the refund date, so that it cannot unlock again.' />
        <ListRow icon={ScrollText} title='Server logs' subtitle='The time, kind and network address of each request, for about 30 days, to stop abuse.' />
      </Section>
      <Button label='Delete account' onPress={() => navigate(paths.deleteAccount)} />
    </Page>
  )
}
