ardour({ ["type"] = "dsp", name = "Guitar source", description = "A repeated, decaying chord" })

local frame = 0

function dsp_ioconfig()
  return { { audio_in = 2, audio_out = 2 } }
end

function dsp_run(_, outputs, frame_count)
  local samples = {}
  for index = 1, frame_count do
    local seconds = (frame + index) % 12000 / 48000
    local chord = math.sin(2 * math.pi * 110 * seconds) + math.sin(2 * math.pi * 659 * seconds)
    samples[index] = 0.15 * chord * math.exp(-12 * seconds)
  end
  frame = frame + frame_count
  for _, output in ipairs(outputs) do
    output:set_table(samples, frame_count)
  end
end
