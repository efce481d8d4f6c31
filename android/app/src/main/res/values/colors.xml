<resources>
    <color name="ink">#1C1816</color>
    <color name="terracotta">#A34A3C</color>
</resources>
