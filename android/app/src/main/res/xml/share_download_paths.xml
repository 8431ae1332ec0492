<!-- Replaces the file of react-native-share, whose provider does not cover exported files. -->
<paths>
    <cache-path name="cache" path="/" />
    <files-path name="exports" path="tmp/" />
</paths>
