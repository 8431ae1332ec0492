/* The first face of each family is the fallback for scripts that the bundled font lacks, as a phone provides. */
@font-face { font-family: CommitMono-400Regular; src: local('Menlo'), local('Consolas'), local('DejaVu Sans Mono'); }
@font-face { font-family: CommitMono-400Regular; src: url(/fonts/CommitMono-400Regular.otf); }
@font-face { font-family: CommitMono-500Regular; src: local('Menlo'), local('Consolas'), local('DejaVu Sans Mono'); }
@font-face { font-family: CommitMono-500Regular; src: url(/fonts/CommitMono-500Regular.otf); }
@font-face { font-family: DepartureMono-Regular; src: local('Menlo'), local('Consolas'), local('DejaVu Sans Mono'); }
@font-face { font-family: DepartureMono-Regular; src: url(/fonts/DepartureMono-Regular.otf); }
