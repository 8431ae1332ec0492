import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertConfinedCommand } from '#dev/media/command-guard.js'

const INPUT = ['-f', 'wav', '-i', '/phones/a/in.wav']
const OUTPUT = ['-f', 'wav', '/phones/a/out.wav']

// The guard is a pure function: none of these commands runs.
const checkCommand = args => assertConfinedCommand({ args, rootDirectory: '/phones/a', rtmpPort: 1935 })

test('a stream to the local receiver is allowed', () => {
  assert.doesNotThrow(() => checkCommand([...INPUT, '-f', 'flv', 'rtmp://127.0.0.1:1935/live/key']))
})

const REFUSED_COMMANDS = {
  'a file of another phone': [['-f', 'wav', '-i', '/phones/ab/in.wav', ...OUTPUT], /neither a file/],
  'a path that leaves the directory': [[...INPUT, '-f', 'wav', '/phones/a/../b/out.wav'], /neither a file/],
  'a relative path': [[...INPUT, '-f', 'wav', 'out.wav'], /neither a file/],
  'a protocol as the input': [['-f', 'wav', '-i', 'concat:/phones/a/in.wav', ...OUTPUT], /neither a file/],
  'a stream to another host': [[...INPUT, '-f', 'flv', 'rtmp://example.invalid:1935/live'], /neither a file/],
  'a stream to another port': [[...INPUT, '-f', 'flv', 'rtmp://127.0.0.1:19350/live'], /neither a file/],
  'an input with no format': [['-i', '/phones/a/in.m3u8', ...OUTPUT], /needs -f/],
  'a playlist format': [['-f', 'hls', '-i', '/phones/a/in', ...OUTPUT], /format "hls"/],
  'an option that names a file': [[...INPUT, '-attach', '/phones/b/file', ...OUTPUT], /option "-attach"/],
  'an unsafe concat list': [['-safe', '0', '-f', 'concat', '-i', '/phones/a/list', ...OUTPUT], /option "-safe"/],
  'a filter that opens a file': [[...INPUT, '-filter_complex', '[0:a]volume=1[a];amovie=in.wav', ...OUTPUT], /filter "amovie"/],
  'a separator behind an escaped backslash': [[...INPUT, '-af', 'volume=1\\\\,amovie=in.wav', ...OUTPUT], /an escape/],
  'arguments that are not strings': [[1], /array of strings/]
}
for (const [description, [args, expectedMessage]] of Object.entries(REFUSED_COMMANDS)) {
  test(`${description} is refused`, () => {
    assert.throws(() => checkCommand(args), { name: 'RangeError', message: expectedMessage })
  })
}
