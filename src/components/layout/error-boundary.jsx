import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component } from 'react'
import { useSelector } from 'react-redux'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { Page } from './page.jsx'

/** Replaces children that failed to render with a recovery page. Controllers live outside React and keep running. */
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError () {
    return { hasError: true }
  }

  render () {
    if (!this.state.hasError) return this.props.children
    return <RecoveryPage onRetry={() => this.setState({ hasError: false })} onLeave={this.props.onLeave} />
  }
}

function RecoveryPage ({ onRetry, onLeave }) {
  const isRecording = useSelector(selectIsRecording)
  const message = isRecording ? 'Your set is still being recorded. Only this page failed to show.' : 'Your sessions are safe. Only this page failed to show.'

  return (
    <Page>
      <EmptyState icon={TriangleAlert} title='Something went wrong' message={message}>
        <Button variant='primary' label='Try again' onPress={onRetry} />
        {onLeave && <Button label='Open Library' onPress={onLeave} />}
      </EmptyState>
    </Page>
  )
}
