<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">#4F46E5</color>
    <color name="window_background">#F4F5F7</color>
</resources>
