-- Ardour runs this with one appended call. Each prints "result <name> <value>" lines.

local FRAME_COUNT = 48000
local MAX_BOUNCE_COUNT = 100

local function bounce(track, last_processor, name)
  local progress = ARDOUR.InterThreadInfo()
  local region = track:bounce_range(0, FRAME_COUNT, progress, last_processor, true, name)
  print("result", name, region:source(0):to_filesource():path())
  return region
end

local function add_track(session, name, processor)
  local order, mode = ARDOUR.PresentationInfo.max_order, ARDOUR.TrackMode.Normal
  local track = session:new_audio_track(2, 2, nil, 1, name, order, mode, true):front()
  track:add_processor_by_index(processor, 0, nil, true)
  return track
end

function create_project(directory, plugin_type)
  AudioEngine:set_backend("None (Dummy)", "", "")
  local session = create_session(directory, "song", 48000)
  local source = ARDOUR.LuaAPI.new_luaproc(session, "Guitar source")
  local take = bounce(add_track(session, "source", source), source, "take")
  source:deactivate()
  local plugin = ARDOUR.LuaAPI.new_plugin(session, "Tonekiln", ARDOUR.PluginType[plugin_type], "")
  local track = add_track(session, "guitar", plugin)
  track:playlist():add_region(take, Temporal.timepos_t(0), 1, false)
  -- Ardour fades in the first audio that passes a new track's trim.
  bounce(track, track:trim(), "faded")
  bounce(track, track:trim(), "dry")
  bounce(track, plugin, "wet")
  session:save_state("", false, false, false, false, false)
  close_session()
end

function reopen_project(directory)
  AudioEngine:set_backend("None (Dummy)", "", "")
  local track = load_session(directory, "song"):route_by_name("guitar"):to_track()
  bounce(track, track:trim(), "faded")
  bounce(track, track:nth_plugin(0), "reopened")
  close_session()
end

-- Ardour sends a VST3 the same parameter change for a MIDI Program Change, but version 7 reads the
-- number from the wrong byte. So this picks the program from the plug-in's list.
function select_program(directory, program_name)
  AudioEngine:set_backend("None (Dummy)", "", "")
  local session = create_session(directory, "song", 48000)
  local track = add_track(session, "guitar", ARDOUR.LuaAPI.new_luaproc(session, "MIDI source"))
  local plugin = ARDOUR.LuaAPI.new_plugin(session, "Tonekiln", ARDOUR.PluginType.VST3, "")
  track:add_processor_by_index(plugin, 1, nil, true)
  local instance = plugin:to_insert():plugin(0)
  instance:load_preset(instance:preset_by_label(program_name))
  -- Until the preset has loaded and turns the signal down.
  for _ = 1, MAX_BOUNCE_COUNT do
    if bounce(track, plugin, "wet"):to_audioregion():maximum_amplitude(nil) < 0.05 then break end
  end
  close_session()
end

function create_live_project(directory)
  AudioEngine:set_backend("None (Dummy)", "", "")
  local session = create_session(directory, "song", 48000)
  local plugin = ARDOUR.LuaAPI.new_plugin(session, "Tonekiln", ARDOUR.PluginType.VST3, "")
  session:master_out():add_processor_by_index(plugin, 0, nil, true)
  session:save_state("", false, false, false, false, false)
  print("result", "path", session:path())
  close_session()
end
