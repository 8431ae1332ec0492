import { beforeEach, jest } from '@jest/globals'
import { configure } from '@testing-library/react-native'

// The library's documented test setup: SafeAreaProvider renders no children until it has insets.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

configure({ asyncUtilTimeout: 20000 })

// Controllers run outside React and change the store on their own schedule. Tests await the result with findBy and waitFor.
beforeEach(() => { globalThis.IS_REACT_ACT_ENVIRONMENT = false })
