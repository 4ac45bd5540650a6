<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#A7A3F2</color>
    <color name="window_background">#0C111D</color>
</resources>
