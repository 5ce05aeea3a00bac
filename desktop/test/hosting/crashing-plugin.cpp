#include <cstdlib>

[[gnu::constructor]] static void crash_on_load() { std::abort(); }
