<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Boothtape preview</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/fonts.css">
<style>
  body { display: flex; align-items: flex-start; gap: 24px; margin: 24px; background: #d9d4c9; color: #221f1b; font: 13px/1.4 CommitMono-400Regular, monospace; }
  iframe { position: sticky; top: 24px; flex: none; width: 390px; height: 844px; border: 8px solid #130c09; background: #f8f6f1; }
  #panel { flex: 1; columns: 300px; column-gap: 16px; }
  fieldset { display: flex; flex-wrap: wrap; gap: 8px; min-width: 0; margin: 0 0 16px; padding: 12px; border: 1px solid #b9b1a2; background: #f8f6f1; break-inside: avoid; }
  legend { padding: 2px 6px; background: #130c09; color: #ffe9dc; text-transform: uppercase; }
  label { display: flex; flex: 1 0 100%; align-items: center; justify-content: space-between; gap: 8px; }
  p { flex: 1 0 100%; margin: 0; overflow-wrap: anywhere; }
  button, select { padding: 6px 10px; border: 1px solid #b9b1a2; border-radius: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
  button:hover { border-color: #c22d14; }
  input { accent-color: #c22d14; }
</style>
<iframe title="Phone" src="/phone" allow="autoplay"></iframe>
<div id="panel"><p>Building the app. The first load takes about a minute.</p></div>
</html>
