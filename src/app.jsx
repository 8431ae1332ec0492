import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'
import { NativeRouter, Route, Routes } from 'react-router-native'
import { ErrorBoundary } from './components/layout/error-boundary.jsx'
import { NoticeHost } from './components/layout/notice-host.jsx'
import { RouteFrame } from './components/layout/route-frame.jsx'
import { Screen } from './components/layout/screen.jsx'
import { TitleCardHost } from './components/media/title-card-host.jsx'
import { useObservable } from './hooks/use-observable.js'
import { ServicesContext } from './hooks/use-services.js'
import { LaunchPage } from './pages/launch-page.jsx'
import { SignInPage } from './pages/sign-in-page.jsx'
import { ROUTES } from './routes.js'
import { selectAccountStatus } from './store/account-slice.js'
import { createPaperTheme } from './styles/paper-theme.js'
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './styles/theme.js'

// The controllers report offline and failed calls themselves, so nothing pauses or retries. A page loads its data anew.
const QUERY_OPTIONS = { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 }

/** `application` comes from `startApplication`. `children` are mounted inside the router. */
export function App ({ application, children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  const scope = useObservable(application.accountScope)

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={application.appServices.store}>
          <ThemeContext value={theme}>
            <ServicesContext value={scope.services ?? application.appServices}>
              <AccountProviders key={scope.accountKey} theme={theme}>
                <ErrorBoundary>
                  <CurrentPage scope={scope} onRetry={application.retryAccount} />
                </ErrorBoundary>
                {children}
              </AccountProviders>
              <NoticeHost />
            </ServicesContext>
          </ThemeContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

/** Mounted once per account, so that no query result or page history passes to the next one. */
function AccountProviders ({ theme, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS } }))
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme])

  return (
    <QueryClientProvider client={queryClient}>
      <NativeRouter future={{ v7_startTransition: false, v7_relativeSplatPath: true }}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </NativeRouter>
    </QueryClientProvider>
  )
}

function CurrentPage ({ scope, onRetry }) {
  const accountStatus = useSelector(selectAccountStatus)
  if (accountStatus === 'signedOut') return <Screen><SignInPage /></Screen>
  if (scope.status !== 'open') return <Screen><LaunchPage hasFailed={scope.status === 'failed'} onRetry={onRetry} /></Screen>

  return (
    <>
      <Routes>
        {ROUTES.map(route => <Route key={route.path} path={route.path} element={<RouteFrame route={route} />} />)}
      </Routes>
      <TitleCardHost />
    </>
  )
}
