<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Boothtape</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/fonts.css">
<style>
  html, body, #root { height: 100%; margin: 0; overflow: hidden; }
  #root { display: flex; }
  * { scrollbar-width: none; }
</style>
<div id="root"></div>
<script>
  // ?build=production loads the minified bundle that the benchmarks measure.
  const isProduction = new URLSearchParams(location.search).get('build') === 'production'
  const script = document.createElement('script')
  script.src = `/dev/web.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`
  script.onerror = () => { document.body.textContent = 'The bundle did not build. See the terminal.' }
  document.body.append(script)
</script>
</html>
