<resources>
    <color name="navy">#132B66</color>
</resources>
