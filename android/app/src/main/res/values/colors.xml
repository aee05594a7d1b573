<resources>
    <color name="accent">#F2522E</color>
    <color name="background">#F4F4F4</color>
    <color name="launch_background">#021526</color>
</resources>
