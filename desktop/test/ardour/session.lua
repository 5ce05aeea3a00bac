-- Ardour runs this with one appended call. Each prints "result <name> <value>" lines.

local FRAME_COUNT = 48000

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
