<resources>
    <color name="bootsplash_background">#F8F6F4</color>
    <color name="primary">#CF4200</color>
</resources>
